import type { Member } from '@monthcast/domain';
import React, { useCallback, useEffect } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Initial } from '../../components/Initial';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Shimmer } from '../../components/Shimmer';
import { SubscribersOnly } from '../../components/SubscribersOnly';
import { SyncStoppedNotice } from '../../components/SyncStoppedNotice';
import { Touchable } from '../../components/Touchable';
import { Wrap } from '../../components/Wrap';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlay } from '../../hooks/useOverlay';
import { useRemote } from '../../hooks/useRemote';
import { useRights } from '../../hooks/useRights';
import { isBorrowed, patternOf } from '../../series/pattern';
import { wordSourceShown } from '../../series/patternWording';
import { listMembers, revokeMember } from '../../store/thunks/sharing';
import type { SeriesProps } from '../../types/navigation';
import { formatDay } from '../../utils/formatDate';
import { CodeCard } from './CodeCard';
import { useStyles } from './styles';

interface SharingProps extends SeriesProps {
  accountId: string;
}

/** The share code, for the owner, and the members. */
export const Sharing: React.FC<SharingProps> = ({ doc, accountId }) => {
  const { isOwner } = useRights(doc);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = useOverlay();
  const seriesId = doc.series.id;
  const pattern = patternOf(doc);
  const { data, error, loading, reload } = useRemote(
    useCallback(
      () => dispatch(listMembers(seriesId)).unwrap(),
      [dispatch, seriesId],
    ),
  );
  useEffect(
    () => navigation.addListener('focus', reload),
    [navigation, reload],
  );

  const askToRevoke = ({ email, userId }: Member) =>
    open(
      <ConfirmDialog
        title="Revoke this member?"
        message={`${email} loses the series at their next sync, and the share code stops working.`}
        confirmLabel="Revoke"
        onConfirm={() =>
          dispatch(revokeMember({ seriesId, userId })).unwrap().then(reload)
        }
      />,
    );

  if (!isOwner && data?.members.length === 0) {
    return (
      <Notice
        kind="warning"
        message="This series is no longer shared with you, so your changes to it won’t sync. To keep a copy, choose Duplicate in its menu before the next sync."
      />
    );
  }

  return (
    <>
      <SyncStoppedNotice doc={doc} />
      {isOwner ? (
        <SubscribersOnly to="share">
          {data && (
            <CodeCard
              doc={doc}
              code={data.shareCode}
              expiresAt={data.shareCodeExpiresAt}
              onCreated={reload}
            />
          )}
          {isBorrowed(pattern) && (
            <Notice
              message={wordSourceShown('this series', [pattern.sourceName])}
            />
          )}
        </SubscribersOnly>
      ) : (
        data && (
          <Notice message="You can edit this series’ values, events and overrides. Only its owner can share it." />
        )
      )}
      <Section
        title="Members"
        aside={
          <Button
            variant="quiet"
            icon="rotate-right"
            label="Refresh"
            onPress={reload}
          />
        }>
        <Notice kind="error" message={error} />
        {loading && (
          <Card>
            <Shimmer label="Loading members" />
          </Card>
        )}
        {data && data.members.length <= 1 && (
          <Card>
            <AppText tone="muted">
              Only you so far. Whoever joins with your code appears here.
            </AppText>
          </Card>
        )}
        {data && data.members.length > 1 && (
          <ListCard>
            {data.members.map(member => (
              <Row
                key={member.userId}
                leading={<Initial email={member.email} />}
                title={member.userId === accountId ? 'You' : member.email}
                caption={
                  <Wrap>
                    {member.role === 'owner' ? (
                      <Chip label="Owner" accent="violet" />
                    ) : (
                      <Chip label="Editor" />
                    )}
                    <AppText variant="caption" tone="muted">
                      Since {formatDay(member.joinedAt)}
                    </AppText>
                  </Wrap>
                }
                trailing={
                  isOwner &&
                  member.role === 'editor' && (
                    <Touchable
                      label={`Revoke ${member.email}`}
                      onPress={() => askToRevoke(member)}
                      style={styles.revoke}>
                      <AppText variant="strong" tone="red">
                        Revoke
                      </AppText>
                    </Touchable>
                  )
                }
              />
            ))}
          </ListCard>
        )}
      </Section>
    </>
  );
};
