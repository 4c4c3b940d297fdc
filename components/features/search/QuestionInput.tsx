import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useThemeColors } from '@/hooks/useThemeColors';
import { MAX_QUESTION_LENGTH } from '@/lib/search/search-types';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';

const LABEL = 'Ask about your video';

interface QuestionInputProps {
  onSubmit: (text: string) => void;
  /** Typing stays possible, so that a question is not lost while it cannot be sent. */
  canSubmit: boolean;
  leading: ReactNode;
}

export function QuestionInput({ onSubmit, canSubmit, leading }: QuestionInputProps) {
  const colors = useThemeColors();
  const [draft, setDraft] = useState('');
  const question = draft.trim();
  const isTooLong = [...question].length > MAX_QUESTION_LENGTH;
  const isSubmittable = canSubmit && question !== '' && !isTooLong;

  function submitQuestion() {
    if (!isSubmittable) return;
    setDraft('');
    onSubmit(question);
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        {leading}
        <View className="flex-1 flex-row items-center rounded-[26px] bg-muted p-1 pl-4">
          <TextInput
            aria-label={LABEL}
            placeholder={LABEL}
            placeholderTextColor={colors['neutral-text']}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={submitQuestion}
            enterKeyHint="search"
            enablesReturnKeyAutomatically
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="min-w-0 flex-1 self-stretch py-2 pl-0 pr-2 font-normal text-[16px] text-foreground"
          />
          <IconButton
            icon="arrowUp"
            label="Send question"
            variant="primary"
            iconSize={22}
            isDisabled={!isSubmittable}
            onPress={submitQuestion}
          />
        </View>
      </View>
      <FieldError
        message={isTooLong ? `Use at most ${MAX_QUESTION_LENGTH} characters.` : undefined}
      />
    </>
  );
}
