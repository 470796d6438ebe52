import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/src/services/interfaces';

import { connectivity } from './connectivity';
import { imageCapture } from './image-capture';
import { notifications } from './notifications';
import { photos } from './photos';
import { sharing } from './sharing';
import { tokenStorage } from './token-storage';

export const deviceServices: DeviceServices = {
  tokenStorage,
  storage: AsyncStorage,
  connectivity,
  notifications,
  imageCapture,
  sharing,
  photos,
};
