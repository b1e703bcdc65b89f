import { compareDesignators } from '../../src/domain/designators';

test('sorts designators naturally', () => {
  expect(['TP10', 'tp3', 'TP2'].sort(compareDesignators)).toEqual(['TP2', 'tp3', 'TP10']);
});
