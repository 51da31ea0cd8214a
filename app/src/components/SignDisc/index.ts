export { SignDisc } from './SignDisc';
