import { StackActions, useNavigation } from '@react-navigation/native';

export function useOpenNode(): (node: { id: string; kind: string }) => void {
  const navigation = useNavigation();
  // `navigate` would reuse the folder screen on top, and Back would then skip the parent folder.
  return ({ id, kind }) =>
    navigation.dispatch(
      StackActions.push(kind === 'folder' ? 'Folder' : 'FileDetail', { nodeId: id }),
    );
}
