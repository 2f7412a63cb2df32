version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - forbidigo
    - nilerr
    - nolintlint
    - sqlclosecheck
    - unconvert
    - unparam
    - usetesting
    - wastedassign
  settings:
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^time\.Now$
          msg: use Actor.Now, which tests can set
        - pattern: ^gorm\.DB\.(Save|AutoMigrate)$
          msg: Save falls back to an upsert, and schema changes are SQL migrations
        - pattern: ^fmt\.Print(f|ln)?$
          msg: log with slog
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling
    rules:
      # These measure durations, set network deadlines or are the clock itself.
      - path: (_test\.go|internal/(apitest|httpapi|database)/.*)$
        linters: [forbidigo]
        text: time\.Now

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [crewline]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
