import {createStyles, radii} from '../../theme';

/** The outline that text inputs and picker buttons share. */
export const useBoxStyles = createStyles(({colors}) => ({
  box: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  disabled: {backgroundColor: colors.fill},
}));
