import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ApiError, getErrorCode} from '../../../api/errors';
import {Card} from '../../../components/atoms/Card';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {Text} from '../../../components/atoms/Text';
import {Notice} from '../../../components/molecules/Notice';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {formatByteCount} from '../../../utils/formatByteCount';
import {type FileUpload, MAX_BYTES_BY_KIND} from '../hooks/useFileUpload';

/** Shows progress in place of `children`, the control that starts `upload`, and a refusal below it. */
export function UploadControl({
  upload,
  children,
}: {
  upload: FileUpload;
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'upload'});
  const {progress, error, kind} = upload;

  function describeError() {
    // The server writes these sentences for editors: each names a row and a cause.
    if (error instanceof ApiError && error.code === 'invalid_file' && error.body?.fieldErrors) {
      return error.body.fieldErrors.map(({message}) => message).join('\n');
    }
    return getErrorCode(error) === 'request_entity_too_large'
      ? t('tooLarge', {size: formatByteCount(MAX_BYTES_BY_KIND[kind])})
      : getErrorMessage(error);
  }

  if (!progress) {
    return (
      <>
        {children}
        {error && (
          <Notice
            tone="error"
            title={t(kind === 'document' ? 'importFailed' : 'failed')}
            message={describeError()}
          />
        )}
      </>
    );
  }
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Column flex={1}>
          <Text variant="label" numberOfLines={1}>
            {progress.fileName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {progress.fraction < 1
              ? t('sending', {percent: Math.round(progress.fraction * 100)})
              : t('checking')}
          </Text>
        </Column>
        <IconButton icon={X} label={t('cancel')} onPress={upload.cancelUpload} />
      </Row>
      <ProgressBar fraction={progress.fraction} label={progress.fileName} />
    </Card>
  );
}
