version: '2'

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocognit
    - gocritic
    - intrange
    - modernize
    - nilerr
    - noctx
    - revive
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    gocognit:
      min-complexity: 25
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - { pkg: kinme.app/server/dev, desc: the production binary links nothing from dev/ }
            - { pkg: kinme.app/server/test, desc: the production binary links nothing from test/ }
        domain:
          files:
            - '**/internal/{account,catalogue,feedback,invoice,order,routing,shuttle,ticket}/**'
            - '!$test'
          deny:
            - { pkg: net/http, desc: a domain package knows no HTTP }
            - { pkg: kinme.app/server/api, desc: a domain package knows no HTTP }
        planner:
          files: ['**/internal/transit/planner/**', '!$test']
          deny:
            - { pkg: net/http, desc: the planner knows no HTTP }
            - { pkg: github.com/jackc/pgx, desc: the planner knows no SQL }
            - { pkg: kinme.app/server/internal/transit/gtfs, desc: the planner knows no GTFS }
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [kinme.app/server]
