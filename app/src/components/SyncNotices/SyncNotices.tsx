import { compact } from 'es-toolkit';
import React from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { selectOutsideChanges } from '../../store/selectors/outsideChanges';
import { selectNotices } from '../../store/selectors/sync';
import { noticeDismissed } from '../../store/slices/syncSlice';
import { countOf, formatCount } from '../../utils/formatNumber';
import { IconDisc } from '../IconDisc/IconDisc';
import { ListCard } from '../ListCard/ListCard';
import { Notice } from '../Notice/Notice';
import { Row } from '../Row/Row';

/** What sync did unasked, such as removing a series or replacing a value. */
export const SyncNotices: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const notices = useScreenSelector(selectNotices);
  const changes = useScreenSelector(selectOutsideChanges);
  const lostCount = changes.filter(({ change }) => change.lost).length;

  return (
    <>
      {notices.map(({ id, message }) => (
        <Notice
          key={id}
          kind="warning"
          message={message}
          onDismiss={() => dispatch(noticeDismissed(id))}
        />
      ))}
      {changes.length > 0 && (
        <ListCard>
          <Row
            leading={
              <IconDisc
                icon="user-pen"
                accent={lostCount > 0 ? 'amber' : 'cyan'}
              />
            }
            title="Changes from others"
            caption={compact([
              `${countOf(changes.length, 'change')} to look at`,
              lostCount > 0 &&
                `${formatCount(lostCount)} replaced an edit of yours`,
            ]).join(' · ')}
            onPress={() => navigation.navigate('Changes')}
          />
        </ListCard>
      )}
    </>
  );
};
