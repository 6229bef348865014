import type { ApiMethod, ApiPath, RequestBody, ResponseBody } from '@/models/api';
import type { Role } from '@/models/session';
import type { Page } from '@/services/core/pagination';

import type { FakeUser } from './routes/accounts';
import type { FakeState } from './state';

const DEFAULT_PAGE_SIZE = 50;

type PathParams<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : unknown;

export interface RouteContext<Params = Record<string, string>, Body = unknown> {
  state: FakeState;
  params: Params;
  query: URLSearchParams;
  body: Body;
  /** `token` and `user` are not set on a public route. */
  token: string;
  user: FakeUser;
  /** `centerId` and `role` are set on a center-scoped route only. */
  centerId: string;
  role: Role;
}

export interface RouteOptions {
  /** The least role in the request's center; `user` needs no center. Default: `staff`. */
  access?: 'public' | 'user' | Role;
  /** Default: 200, or 204 if the handler returns nothing. */
  status?: number;
}

export interface FakeRoute extends RouteOptions {
  method: string;
  path: string;
  handle: (context: RouteContext) => unknown;
}

/** Declares a route whose parameters, body and result are typed by the OpenAPI file. */
export function defineRoute<Method extends ApiMethod, Path extends ApiPath>(
  method: Method,
  path: Path,
  handle: (
    context: RouteContext<PathParams<Path>, RequestBody<Path, Method>>,
  ) => ResponseBody<Path, Method>,
  options: RouteOptions = {},
): FakeRoute {
  return { method, path, handle: handle as FakeRoute['handle'], ...options };
}

/** Returns the path's parameters, or null if `path` does not match the route's template. */
export function matchPath(template: string, path: string): Record<string, string> | null {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(path);
  if (!match) return null;
  const params = Object.entries(match.groups ?? {});
  return Object.fromEntries(params.map(([name, value]) => [name, decodeURIComponent(value)]));
}

export function paginate<Item>(items: Item[], query: URLSearchParams): Page<Item> {
  const start = Number(query.get('cursor') ?? 0);
  const end = start + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return { items: items.slice(start, end), next_cursor: end < items.length ? String(end) : null };
}
