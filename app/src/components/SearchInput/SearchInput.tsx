import React from 'react';
import { Input, type InputProps } from '../Input/Input';

export const SearchInput: React.FC<InputProps> = props => (
  <Input
    placeholder="Search"
    returnKeyType="search"
    clearButtonMode="while-editing"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
