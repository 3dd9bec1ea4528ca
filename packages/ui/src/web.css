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

/* A field draws the ring around its whole box. */
.bare-input:focus-visible {
  outline: none;
}

/* `maxFontSizeMultiplier`, which react-native-web ignores. */
body .capped {
  font-size: calc(var(--size, 1) * min(1rem, var(--cap) * 16px));
  line-height: 1.45;
}

.capped.text-xs {
  --size: 0.75;
}

.capped.text-sm {
  --size: 0.875;
}

.capped.text-lg {
  --size: 1.125;
}

.capped.text-xl {
  --size: 1.25;
}

.capped.text-2xl {
  --size: 1.5;
}

.capped.text-3xl {
  --size: 1.875;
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
