pre-commit:
  commands:
    biome:
      glob: "*.{ts,tsx,mts,js,mjs,json,css}"
      run: node_modules/.bin/biome check --write --no-errors-on-unmatched {staged_files}
      stage_fixed: true
