import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { FlatList, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Brings the search, or a chosen group's series, to the top of the list. */
export const useListScroll = (groupId: string | undefined) => {
  const list = useRef<FlatList<string>>(null);
  const focused = useIsFocused();
  const statusBarHeight = useSafeAreaInsets().top;
  const [titleTop, setTitleTop] = useState(0);
  const [toolsTop, setToolsTop] = useState(0);
  const searchOffset = toolsTop - statusBarHeight;
  const shownGroupId = useRef(groupId);

  useEffect(() => {
    if (focused && titleTop > 0 && groupId !== shownGroupId.current) {
      shownGroupId.current = groupId;
      list.current?.scrollToOffset({ offset: titleTop - statusBarHeight });
    }
  }, [focused, groupId, statusBarHeight, titleTop]);

  return {
    list,
    searchOffset,
    /** The keypad would otherwise cover the search and its results. */
    raiseTools: () => list.current?.scrollToOffset({ offset: searchOffset }),
    onTitleLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setTitleTop(nativeEvent.layout.y),
    onToolsLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setToolsTop(nativeEvent.layout.y),
  };
};
