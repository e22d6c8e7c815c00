export {
  parseServiceConfig,
  type ConfigProblem,
  type ServiceConfig,
  type ServiceConfigResult,
} from './service-config';
export { baseUrlSchema } from './base-url.schema';
