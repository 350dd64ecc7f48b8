export { buildWebApp as default } from '../../../dev/workbench/web-app';
