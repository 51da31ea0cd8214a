export { DeleteGroupDialog } from './DeleteGroupDialog';
