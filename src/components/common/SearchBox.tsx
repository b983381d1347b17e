import Search from 'lucide-react-native/icons/search';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { TextBox } from './TextBox';

type SearchBoxProps = {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchBox(props: SearchBoxProps): React.JSX.Element {
  const { limits } = useServerConfig();
  return (
    <TextBox
      {...props}
      label={props.placeholder}
      icon={Search}
      fill="surface"
      maxLength={limits.searchMaxLength}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
