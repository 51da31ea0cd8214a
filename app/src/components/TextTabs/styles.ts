import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.ink },
}));
