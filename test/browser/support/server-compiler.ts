import { register } from '@swc-node/register/register';

register({}, { matcher: file => /server[\\/]src[\\/]/.test(file) });
