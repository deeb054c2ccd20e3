import { MAX_SEARCH_LENGTH } from '@showfinch/contracts';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useBackButton } from '../../hooks/use-back-button';
import { colors } from '../../theme/colors';
import { tw } from '../../theme/tw';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
  onClose(): void;
}

export function SearchField({ query, onChange, onClose }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  useBackButton(onClose);
  return (
    <View
      style={tw`mx-5 mb-2 flex-row items-center rounded-control border border-fieldLine bg-white pl-3`}
    >
      <Icon icon={Search} color="muted" size={18} />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('library.searchHint')}
        placeholder={t('library.searchHint')}
        placeholderTextColor={colors.muted}
        maxLength={MAX_SEARCH_LENGTH}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={tw`min-h-11 min-w-0 flex-1 px-2 text-[16px] text-ink`}
      />
      <IconButton icon={X} color="muted" label={t('library.closeSearch')} onPress={onClose} />
    </View>
  );
}
