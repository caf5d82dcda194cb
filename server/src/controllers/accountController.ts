import type {
  LoginInput,
  PasswordChangeInput,
  PasswordResetInput,
  PasswordResetRequestInput,
  RegisterInput,
} from '../domain/accountInputs';
import type { ControllerRequest } from '../http/route';
import type {
  CurrentUserResponse,
  SessionListResponse,
  TokenResponse,
} from '../schemas/accountSchemas';
import type { IdParams } from '../schemas/commonSchemas';
import * as accountService from '../services/account/accountService';
import * as passwordService from '../services/account/passwordService';
import * as sessionService from '../services/account/sessionService';
import type { AppContext, UserContext } from '../services/context';

type PublicRequest<Body> = ControllerRequest<{ body: Body }, AppContext>;
type UserRequest<Input = object> = ControllerRequest<Input, UserContext>;

export async function registerUser({
  context,
  body,
}: PublicRequest<RegisterInput>): Promise<TokenResponse> {
  return { token: await accountService.registerUser(context, body) };
}

export async function logInUser({
  context,
  body,
  clientAddress,
}: PublicRequest<LoginInput>): Promise<TokenResponse> {
  return { token: await accountService.logInUser(context, body, clientAddress) };
}

export function logOutUser({ context }: UserRequest): Promise<void> {
  return sessionService.endSession(context, context.sessionId);
}

export function requestPasswordReset({
  context,
  body,
  clientAddress,
}: PublicRequest<PasswordResetRequestInput>): Promise<void> {
  return passwordService.requestPasswordReset(context, body.email, clientAddress);
}

export function resetPassword({
  context,
  body,
  clientAddress,
}: PublicRequest<PasswordResetInput>): Promise<void> {
  return passwordService.resetPassword(context, body, clientAddress);
}

export function getCurrentUser({ context }: UserRequest): Promise<CurrentUserResponse> {
  return accountService.getCurrentUser(context);
}

export function changePassword({
  context,
  body,
  clientAddress,
}: UserRequest<{ body: PasswordChangeInput }>): Promise<void> {
  return passwordService.changePassword(context, body, clientAddress);
}

export function listSessions({ context }: UserRequest): Promise<SessionListResponse> {
  return sessionService.listSessions(context);
}

export function endSession({ context, params }: UserRequest<{ params: IdParams }>): Promise<void> {
  return sessionService.endSession(context, params.id);
}
