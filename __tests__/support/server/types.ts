import type { paths } from '../../../src/services/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** An operation of the OpenAPI file, such as `GET /applications/{id}`. */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object
      ? `${Uppercase<Name>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> =
  Name extends `${infer Verb} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<Verb> & Method]
    : never;

type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestBody<Name extends Route> =
  Operation<Name> extends { requestBody: { content: infer Content } }
    ? Content[keyof Content]
    : undefined;

type ResponseBody<Name extends Route> =
  Operation<Name> extends {
    responses:
      { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
  }
    ? Body
    : unknown;

/** `id` is the value of the route's path parameter. */
type Handler<Name extends Route> = (request: {
  id: string;
  body: RequestBody<Name>;
}) => ResponseBody<Name>;

export type Handlers = { [Name in Route]?: Handler<Name> };

export interface HttpRequest {
  method: string;
  url: string;
  body?: unknown;
  authorization?: string;
}

export interface HttpResponse {
  status: number;
  body: string;
}
