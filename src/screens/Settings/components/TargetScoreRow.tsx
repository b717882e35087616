import Target from 'lucide-react-native/icons/target';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {ListRow} from '../../../components/molecules/ListRow';
import {TargetScorePicker} from '../../../components/molecules/TargetScorePicker';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {formatTargetScore, type Goal} from '../../../utils/profileOptions';

type TargetScoreRowProps = {
  goal: Goal;
  value: number | null;
  onChange: (value: number | null) => void;
};

export function TargetScoreRow({goal, value, onChange}: TargetScoreRowProps): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectScore(score: number | null) {
    setIsSheetVisible(false);
    onChange(score);
  }

  return (
    <>
      <ListRow
        icon={Target}
        tone="writing"
        title={t('profile.targetScore')}
        subtitle={value === null ? t('profile.notSet') : formatTargetScore(goal, value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('profile.targetScore')}
        onClose={() => setIsSheetVisible(false)}
      >
        <TargetScorePicker goal={goal} value={value} onChange={selectScore} />
        {value !== null && (
          <Button
            variant="secondary"
            label={t('common:actions.clear')}
            onPress={() => selectScore(null)}
          />
        )}
      </BottomSheet>
    </>
  );
}
