import { compact } from 'es-toolkit';
import type { Answer } from '../../series/review/answers';
import type { IconName } from '../Icon/Icon';

/** `value` opens the month's value, and `oneOff` is a choice under `promotion`. */
export type Choice = Exclude<Answer, 'oneOff'> | 'value';

interface Option {
  choice: Choice;
  icon: IconName;
  title: string;
  caption: string;
}

const option = (
  choice: Choice,
  icon: IconName,
  title: string,
  caption: string,
): Option => ({ choice, icon, title, caption });

interface Situation {
  monthCount: number;
  isEmpty: boolean;
  hasOutlier: boolean;
  isOwner: boolean;
  isDiscontinued: boolean;
}

/** The answers that fit. Planning settings are the owner's alone to change. */
export const optionsFor = ({
  monthCount,
  isEmpty,
  hasOutlier,
  isOwner,
  isDiscontinued,
}: Situation): Option[] => {
  const them = monthCount === 1 ? 'it' : 'them';
  const discontinued =
    isOwner &&
    !isDiscontinued &&
    option(
      'discontinued',
      'ban',
      'Discontinued',
      'Forecast nothing more, and stop asking',
    );
  return compact(
    isEmpty
      ? [
          option(
            'closed',
            'store-slash',
            'Out of stock or closed',
            'Enter 0, and leave it out of the forecast',
          ),
          discontinued,
          option('value', 'pen', 'Not entered yet', 'Enter the value'),
          option('right', 'check', 'Not known', 'Leave it empty'),
        ]
      : [
          option(
            'closed',
            'store-slash',
            'Out of stock or closed',
            `Leave ${them} out of the forecast`,
          ),
          option(
            'promotion',
            'tag',
            'A promotion or one-off',
            `Leave ${them} out, and note the lift`,
          ),
          option(
            'yearly',
            'repeat',
            'It happens every year',
            'Expect it again',
          ),
          isOwner &&
            option(
              'newNormal',
              'stairs',
              'A new normal',
              'Forecast from this level',
            ),
          discontinued,
          option('value', 'pen', 'A typing mistake', 'Change the value'),
          option(
            'right',
            'check',
            'It’s right',
            hasOutlier ? 'It stays corrected as an outlier' : 'Change nothing',
          ),
          hasOutlier &&
            option(
              'asEntered',
              'lock',
              'Don’t correct it',
              `Use ${them} as entered`,
            ),
        ],
  );
};
