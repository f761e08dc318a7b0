import { REFUSALS } from '@agency/core/api';
import { HEADERS, type Endpoint } from '@agency/core/contract/endpoint';
import { z } from 'zod';
import type { Door, Route } from '../access/route';
import { RELEASE } from '../release';

const BINARY = { type: 'string', contentMediaType: 'application/octet-stream' };

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...rest } = z.toJSONSchema(schema, {
    io,
    // Replies may gain fields, and a format says all that its long pattern does.
    override({ jsonSchema }) {
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    },
  });
  return rest;
}

function parameters(place: 'path' | 'query', fields: z.ZodObject | undefined): object[] {
  const { properties = {}, required = [] } = fields ? schemaOf(fields, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody({ upload, body }: Endpoint): object | undefined {
  const form = { type: 'object', properties: { file: BINARY }, required: ['file'] };
  if (upload) return { required: true, content: { 'multipart/form-data': { schema: form } } };
  return body && { content: { 'application/json': { schema: schemaOf(body, 'input') } } };
}

function access(door: Door): string {
  const plan = 'plan' in door ? ` Plan: ${door.plan}.` : '';
  return `Caller: ${door.who}.${plan}${door.localOnly ? ' Local mode only.' : ''}`;
}

function operation({ name, endpoint, door }: Route): object {
  const { reply } = endpoint;
  const byMember = ['member', 'owner', 'uploader'].includes(door.who);
  const content =
    reply === 'file'
      ? { '*/*': { schema: BINARY } }
      : { 'application/json': { schema: schemaOf(reply, 'output') } };
  return {
    operationId: name,
    summary: endpoint.summary,
    description: access(door),
    security: door.who === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...parameters('path', endpoint.params),
      ...parameters('query', endpoint.query),
      ...(byMember ? [{ $ref: '#/components/parameters/membership' }] : []),
    ],
    requestBody: requestBody(endpoint),
    responses: { 200: { description: 'Done', content }, default: { $ref: '#/components/responses/refusal' } },
  };
}

/** The OpenAPI description of a route table, made from the contract's own schemas. */
export function openApiOf(routes: readonly Route[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.endpoint.method.toLowerCase()]: operation(route) };
  }
  const refusal = z.object({
    error: z.enum(Object.keys(REFUSALS)),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  });
  return {
    openapi: '3.1.0',
    info: { title: 'Live Streaming Agency Manager', version: RELEASE },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      parameters: { membership: { name: HEADERS.membership, in: 'header', schema: { type: 'string' } } },
      responses: {
        refusal: {
          description: 'A refusal',
          content: { 'application/json': { schema: schemaOf(refusal, 'output') } },
        },
      },
    },
  };
}
