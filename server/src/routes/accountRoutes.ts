import * as accountController from '../controllers/accountController';
import { loginInput, registerInput } from '../domain/accountInputs';
import { defineRoute } from '../http/route';
import { currentUserResponse, tokenResponse } from '../schemas/accountSchemas';

export const accountRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    access: 'public',
    body: registerInput,
    response: tokenResponse,
    controller: accountController.registerUser,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginInput,
    response: tokenResponse,
    controller: accountController.logInUser,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'user',
    allowsDeactivatedStaff: true,
    controller: accountController.logOutUser,
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user and their staff record',
    access: 'user',
    response: currentUserResponse,
    controller: accountController.getCurrentUser,
  }),
];
