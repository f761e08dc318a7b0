# From the project's root: docker build -f backend/deploy/Dockerfile -t live-agency .
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack && npm install --global --prefix /opt/live-agency ./live-agency-manager-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/live-agency /opt/live-agency
ENV PATH=/opt/live-agency/bin:$PATH APP_MODE=production HOST=0.0.0.0 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 4400
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT ?? 4400}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["live-agency", "serve"]
