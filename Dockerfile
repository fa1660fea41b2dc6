# Untested: this image has never been built. docs/server.md says what has been run.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
ARG SENTRY_DSN
RUN mkdir /package && npm pack --pack-destination /package
WORKDIR /app
RUN npm install /package/*.tgz

FROM node:22-bookworm-slim
COPY --from=build /app /app
RUN mkdir /data && chown node /data
USER node
ENV PATH=/app/node_modules/.bin:$PATH DATA_DIR=/data HOST=0.0.0.0 PORT=3000
VOLUME /data
EXPOSE 3000
CMD ["maritime", "serve"]
