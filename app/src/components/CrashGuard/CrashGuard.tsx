import React, { type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { reportError } from '../../store/thunks/errors';
import { Setback } from '../Setback';
import { useStyles } from './styles';

const Crashed: React.FC<FallbackProps> = ({ resetErrorBoundary }) => (
  <Setback
    title="Something went wrong"
    hint="This screen couldn’t be shown. Your series are safe."
    actionLabel="Back to your series"
    onAction={resetErrorBoundary}
  />
);

/** Reports a screen that throws, and starts the screens afresh on request. */
export const CrashGuard: React.FC<PropsWithChildren> = ({ children }) => {
  const dispatch = useAppDispatch();
  return (
    <View style={useStyles().page}>
      <ErrorBoundary
        FallbackComponent={Crashed}
        onError={error => dispatch(reportError(error))}>
        {children}
      </ErrorBoundary>
    </View>
  );
};
