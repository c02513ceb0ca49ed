FROM golang:1.26-bookworm AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /lopin ./cmd/lopin

# The binary embeds its migrations, fonts, texts and time zones.
FROM scratch
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /lopin /lopin
# A soft limit, so that a sales import does not double the heap.
ENV GOMEMLIMIT=150MiB
USER 65532:65532
EXPOSE 8080
ENTRYPOINT ["/lopin"]
CMD ["serve"]
