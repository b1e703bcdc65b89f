import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The picker rejects when the user cancels. This resolves to null instead. */
export async function catchCancellation<Value>(request: Promise<Value>): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
