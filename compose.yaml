# Untested: this file has never been run. Set DOMAIN and POSTGRES_PASSWORD in .env first.
services:
  proxy:
    image: caddy:2
    # Caddy obtains and renews the certificate by itself.
    command: caddy reverse-proxy --from ${DOMAIN:?Set DOMAIN} --to server:3000
    ports: ["80:80", "443:443"]
    volumes: [certificates:/data]
    depends_on: [server]
    restart: unless-stopped

  server:
    build: .
    environment:
      PUBLIC_URL: https://${DOMAIN}
      DATABASE_URL: postgres://maritime@database/maritime
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
      # The server publishes no port, so only these containers can reach it.
      TRUST_PROXY: 172.30.57.0/24
      SUPPORT_EMAIL: ${SUPPORT_EMAIL:-}
    healthcheck:
      test:
        [
          "CMD",
          "node",
          "-e",
          "fetch('http://127.0.0.1:3000/health').then((r) => process.exit(r.ok ? 0 : 1))",
        ]
    depends_on:
      database: { condition: service_healthy }
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: maritime
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U maritime
      interval: 5s
    volumes: [database:/var/lib/postgresql/data]
    restart: unless-stopped

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.57.0/24 }]

volumes:
  certificates:
  database:
