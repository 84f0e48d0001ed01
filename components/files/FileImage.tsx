import { clsx } from 'clsx';
import { Image, View } from 'react-native';
import { useFileUri } from '../../hooks/useFileUri';
import type { FileVariant, ViewableFile } from '../../services/attachment-uri';
import { Icon } from '../Icon';
import { ImageOffIcon } from '../icons';
import { Spinner } from '../Spinner';
import { Typography } from '../Typography';

interface FileImageProps {
  file: ViewableFile;
  variant: FileVariant;
  /** Must give the image its size. */
  className: string;
}

export function FileImage({ file, variant, className }: FileImageProps) {
  const uri = useFileUri(file, variant);
  const isThumbnail = variant === 'thumbnail';
  return (
    <View className={clsx('items-center justify-center gap-2 overflow-hidden', className)}>
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={isThumbnail ? 'Thumbnail' : 'Photo'}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          className="h-full w-full"
        />
      ) : null}
      {uri === undefined && <Spinner />}
      {uri === null && <Icon icon={ImageOffIcon} color="steel" />}
      {uri === null && !isThumbnail && (
        <Typography color="steel" className="px-page text-center">
          This photo will load once you are connected.
        </Typography>
      )}
    </View>
  );
}
