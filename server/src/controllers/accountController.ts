import type { LoginInput, RegisterInput } from '../domain/accountInputs';
import type { ControllerRequest } from '../http/route';
import type { CurrentUserResponse, TokenResponse } from '../schemas/accountSchemas';
import * as accountService from '../services/account/accountService';
import type { AppContext, UserContext } from '../services/context';

export async function registerUser({
  context,
  body,
}: ControllerRequest<{ body: RegisterInput }, AppContext>): Promise<TokenResponse> {
  return { token: await accountService.registerUser(context, body) };
}

export async function logInUser({
  context,
  body,
}: ControllerRequest<{ body: LoginInput }, AppContext>): Promise<TokenResponse> {
  return { token: await accountService.logInUser(context, body) };
}

export function logOutUser({ context }: ControllerRequest<object, UserContext>): Promise<void> {
  return accountService.logOutUser(context);
}

export function getCurrentUser({
  context,
}: ControllerRequest<object, UserContext>): Promise<CurrentUserResponse> {
  return accountService.getCurrentUser(context);
}
