import { RefusalBody, REFUSALS, type RefusalReason, type Route } from '@university-staff/core/contract';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

const TOKEN_OF = {
  staff: 'staffToken',
  academic: 'staffToken',
  student: 'studentToken',
  admin: 'adminToken',
  registrar: 'adminToken',
} as const;

const json = <Schema>(schema: Schema) => ({ 'application/json': { schema } });
const FILES = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      properties: { files: { type: 'array', items: { type: 'string', format: 'binary' } } },
    },
  },
} as const;

function responsesOf({ access, params, reply, media, refusals = [] }: Route) {
  const responses: ZodOpenApiOperationObject['responses'] = {};
  if (reply) responses['200'] = { description: 'Done', content: json(reply) };
  if (media) responses['200'] = { description: 'Done', content: { [media]: {} } };
  if (reply ? reply.safeParse(undefined).success : !media)
    responses['204'] = { description: 'Nothing to say' };

  const reasons: RefusalReason[] = ['invalid', ...refusals, 'unavailable'];
  if (access !== 'public') reasons.push('unauthenticated', 'forbidden');
  if (params) reasons.push('not_found');
  for (const reason of reasons) {
    const [status] = REFUSALS[reason];
    const description = reasons.filter((other) => REFUSALS[other][0] === status).join(', ');
    responses[`${status}`] = { description, content: json(RefusalBody) };
  }
  return responses;
}

export function describeApi(routes: readonly Route[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const content = route.upload ? FILES : route.body && json(route.body);
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = {
      summary: route.summary,
      security: route.access === 'public' ? [] : [{ [TOKEN_OF[route.access]]: [] }],
      requestParams: {
        ...(route.params && { path: route.params }),
        ...(route.query && { query: route.query }),
      },
      requestBody: content && { required: true, content },
      responses: responsesOf(route),
    };
  }
  const bearer = { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } as const;
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'University Staff', version: '1' },
    components: { securitySchemes: { staffToken: bearer, studentToken: bearer, adminToken: bearer } },
    paths,
  });
}
