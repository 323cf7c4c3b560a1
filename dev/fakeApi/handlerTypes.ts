import type { paths, User } from '@/infrastructure/api/generated/schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWithMethod<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

/** Parameters arrive as text; only string unions keep their type. */
type TextValues<Values> = {
  [Name in keyof Values]: NonNullable<Values[Name]> extends string ? Values[Name] : string;
};

type PathParameters<Operation> = Operation extends { parameters: { path?: infer Values } }
  ? TextValues<Values>
  : never;

type QueryParameters<Operation> = Operation extends { parameters: { query?: infer Values } }
  ? TextValues<Values>
  : never;

type RequestBody<Operation> = Operation extends { requestBody?: JsonContent<infer Body> }
  ? Body
  : Uint8Array;

type SuccessResponse<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 204)]
  : never;

type ResponseBody<Operation> =
  SuccessResponse<Operation> extends JsonContent<infer Body> ? Body : Uint8Array | void;

export type Handler<Operation> = (request: {
  params: PathParameters<Operation>;
  query: QueryParameters<Operation>;
  body: RequestBody<Operation>;
  headers: Headers;
  /** Not set on public routes. */
  user: User;
}) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;
