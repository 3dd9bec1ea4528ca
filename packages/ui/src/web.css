html {
  background: rgb(var(--page));
}

html.dark {
  color-scheme: dark;
}

:focus-visible {
  outline: 2px solid rgb(var(--ink));
  outline-offset: 2px;
}

@media (prefers-reduced-motion: no-preference) {
  .rise {
    animation: rise 200ms ease-out;
  }

  .pulse {
    animation: pulse 450ms ease-out;
  }
}

@keyframes rise {
  from {
    transform: translateY(48px);
  }
}

@keyframes pulse {
  40% {
    transform: scale(1.1);
  }
}
