import axios from 'axios';

/** The workbench's own routes, which answer even while the phone is offline. */
export const devApi = axios.create({ baseURL: '/dev' });
