import React from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { saveNow } from '../../store/thunks/storage';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { useStyles } from './styles';

export const SaveFailure: React.FC = () => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const failed = useScreenSelector(state => state.storage.saveFailed);
  return failed ? (
    <View style={styles.footer}>
      <Notice
        kind="error"
        message="Your latest changes aren’t saved yet. Free some space on this device and keep Monthcast open: it keeps trying.">
        <Pill label="Try again now" onPress={() => dispatch(saveNow())} />
      </Notice>
    </View>
  ) : null;
};
