packages:
  - apps/*
  - packages/*
  - bench
  - e2e

# Metro and the Expo modules expect a flat node_modules.
nodeLinker: hoisted
autoInstallPeers: false
ignoredBuiltDependencies:
  - esbuild
  - lefthook
peerDependencyRules:
  # Extensions that only pglite-socket's command line loads.
  ignoreMissing: ["@electric-sql/pglite-*"]

# Versions that several packages share.
catalog:
  "@hookform/resolvers": ^5.2.2
  "@orpc/client": 1.16.1
  "@orpc/contract": 1.16.1
  "@orpc/openapi-client": 1.16.1
  "@orpc/tanstack-query": 1.16.1
  # These two pin the same query-core only at the same version. Otherwise the apps carry it twice.
  "@tanstack/react-query": 5.109.0
  "@tanstack/react-query-persist-client": 5.109.0
  "@types/react": ~19.2.0
  expo: 55.0.32
  expo-font: ~55.0.8
  expo-image: ~55.0.11
  expo-linking: ~55.0.17
  expo-router: ~55.0.18
  fast-check: ^4.3.0
  i18next: ^26.0.0
  nativewind: 4.2.7
  react: 19.2.0
  react-dom: 19.2.0
  react-hook-form: ^7.76.0
  react-i18next: ^17.0.0
  react-native: 0.83.10
  react-native-css-interop: 0.2.7
  react-native-reanimated: 4.2.1
  react-native-safe-area-context: ~5.6.2
  react-native-screens: ~4.23.0
  react-native-web: ~0.21.0
  react-native-worklets: 0.7.4
  tailwindcss: ^3.4.17
  zod: ^4.4.3
  zustand: ^5.0.8
