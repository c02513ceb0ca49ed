version: '2'
run:
  build-tags: [longfault]
linters:
  default: standard
  enable: [bodyclose, errorlint, depguard, nilerr, rowserrcheck, unconvert, unparam]
  settings:
    errcheck:
      exclude-functions:
        # Closing a reader or returning a connection to its pool loses no data.
        - (io.Closer).Close
        - (*database/sql.Conn).Close
        - (*database/sql.Rows).Close
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: lopin/dev
              desc: Production code takes stand-ins from the dev entry point.
  exclusions:
    generated: strict
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [lopin]
