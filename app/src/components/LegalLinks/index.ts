export { LegalLinks } from './LegalLinks';
