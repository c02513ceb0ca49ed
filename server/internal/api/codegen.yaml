package: api
output: api.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [PDF]
