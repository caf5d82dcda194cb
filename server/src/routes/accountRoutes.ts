import * as accountController from '../controllers/accountController';
import {
  loginInput,
  passwordChangeInput,
  passwordResetInput,
  passwordResetRequestInput,
  registerInput,
} from '../domain/accountInputs';
import { defineRoute } from '../http/route';
import { currentUserResponse, sessionListResponse, tokenResponse } from '../schemas/accountSchemas';
import { idParams } from '../schemas/commonSchemas';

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
  defineRoute({
    method: 'post',
    path: '/auth/password-reset',
    summary: 'E-mail a reset code, if the address has an account',
    access: 'public',
    body: passwordResetRequestInput,
    controller: accountController.requestPasswordReset,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password with a reset code and end every session',
    access: 'public',
    body: passwordResetInput,
    controller: accountController.resetPassword,
  }),
  defineRoute({
    method: 'post',
    path: '/me/password',
    summary: 'Change the password and end the other sessions',
    access: 'user',
    body: passwordChangeInput,
    controller: accountController.changePassword,
  }),
  defineRoute({
    method: 'get',
    path: '/me/sessions',
    summary: 'List the devices that are signed in',
    access: 'user',
    response: sessionListResponse,
    controller: accountController.listSessions,
  }),
  defineRoute({
    method: 'delete',
    path: '/me/sessions/{id}',
    summary: 'Sign a device out',
    access: 'user',
    params: idParams,
    controller: accountController.endSession,
  }),
];
