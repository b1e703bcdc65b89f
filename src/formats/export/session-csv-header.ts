export const SESSION_CSV_HEADER =
  'refDes,signal,unit,nominal,tolType,tolValue,value,result,note'.split(',');
