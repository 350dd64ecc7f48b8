import 'reflect-metadata';
import { SECOND } from '@daykeel/domain';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { version } from '../package.json';
import { AppModule, type ServerSetup } from './app.module';
import { quickCompression } from './common/compression';
import { MAX_JSON_BYTES, refuseSprawlingJson } from './common/json-bounds';

const DRAIN_TIME = 20 * SECOND;

/** Longer than proxies keep an idle connection, so that they never reuse one as it closes. */
const KEEP_ALIVE = 125 * SECOND;

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Connects, migrates and builds the server. The caller makes it listen. */
export async function createServer(setup: ServerSetup): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.with(setup), {
    abortOnError: false,
    bodyParser: false,
    rawBody: true,
    logger: false,
  });
  app.useLogger(app.get(Logger));
  app.set('trust proxy', setup.settings.TRUST_PROXY);
  app.disable('etag');
  app.use(helmet(), forbidCaching);
  app.use('/sync', quickCompression('48kb'));
  app.useBodyParser('json', { limit: MAX_JSON_BYTES });
  app.use(refuseSprawlingJson);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE;
  publishOpenApi(app);
  return app;
}

/** Takes no new requests, lets running ones finish, then closes the jobs and the database. */
export async function stopServer(app: NestExpressApplication, drainTime = DRAIN_TIME) {
  const http = app.getHttpServer();
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.close().closeAllConnections(), drainTime);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}

function publishOpenApi(app: NestExpressApplication) {
  const about = new DocumentBuilder()
    .setTitle('Daykeel')
    .setVersion(version)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  const document = () => cleanupOpenApiDoc(SwaggerModule.createDocument(app, about));
  SwaggerModule.setup('openapi', app, document, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
