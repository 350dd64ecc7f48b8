# This image has not been built: no container engine was at hand. Its npm commands have been run.
FROM node:22-bookworm-slim AS manifests
WORKDIR /app
COPY .npmrc package.json package-lock.json ./
COPY packages/domain/package.json packages/domain/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci
COPY tsconfig.base.json tsconfig.json ./
COPY packages/domain packages/domain
COPY server server
RUN npm run build -w server

FROM manifests
ENV NODE_ENV=production
RUN npm ci --omit=dev -w server && npm cache clean --force
COPY server/assets server/assets
COPY --from=build /app/server/dist server/dist
WORKDIR /app/server
USER node
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:${PORT:-3000}/health').then(r => process.exit(+!r.ok))"
CMD ["node", "--max-old-space-size=512", "dist/main.js"]
