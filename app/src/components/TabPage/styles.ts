import { makeStyles, pageContent } from '../../styles';

export const useStyles = makeStyles(() => ({ content: pageContent }));
