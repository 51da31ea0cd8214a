import React from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface SignInCardProps {
  title: string;
  hint: string;
}

export const SignInCard: React.FC<SignInCardProps> = words => {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="cloud" {...words}>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
};
