import iconv from 'iconv-lite';
import {setUpServer} from '../../support/setUpServer';
import {createShop} from '../../support/shop';
import {previewFile} from './support';

const server = setUpServer();

async function previewNames(country, encoding, names) {
  const rows = names.map((name, index) => `${name},+34${611_000_000 + index}`);
  return previewFile(
    await createShop(server, {country}),
    iconv.encode(['Name,Mobile', ...rows].join('\n'), encoding),
  );
}

test.each([
  ['PL', 'windows-1250', 'Łucja Żak'],
  ['UA', 'windows-1251', 'Олена Шевчук'],
  ['GR', 'windows-1253', 'Ελένη Νικολάου'],
  ['TR', 'windows-1254', 'Işıl Doğan'],
  ['IL', 'windows-1255', 'נועה לוי'],
  ['EG', 'windows-1256', 'نور حداد'],
  ['LT', 'windows-1257', 'Rūta Šimkutė'],
  ['VN', 'windows-1258', 'Lê Hương'],
  ['TH', 'cp874', 'สมชาย ใจดี'],
  ['JP', 'cp932', '佐藤 花子'],
  ['KR', 'cp949', '김민서'],
  ['CN', 'gb18030', '王小明'],
  ['TW', 'big5', '陳美玲'],
])('a brand in %s can upload %s', async (country, encoding, name) => {
  const {sample} = await previewNames(country, encoding, [name]);

  expect(sample).toMatchObject([{name}]);
});

test.each(['JP', 'MA', 'PK'])(
  'a brand in %s can also upload windows-1252',
  async country => {
    const {sample} = await previewNames(country, 'windows-1252', [
      'Iñigo Peña',
    ]);

    expect(sample).toMatchObject([{name: 'Iñigo Peña'}]);
  },
);

test('a brand in ES can also upload gb18030', async () => {
  const names = ['王小明', '张国华', '李文中'];

  const {sample} = await previewNames('ES', 'gb18030', names);

  expect(sample.map(({name}) => name)).toEqual(names);
});

test.each(['Alberto Godínez Macías', 'JOSUÉ FARIA', 'Aimé Paul'])(
  'a Western list with %s is not read as another script',
  async name => {
    const {sample} = await previewNames('ES', 'windows-1252', [name]);

    expect(sample).toMatchObject([{name}]);
  },
);

test('the preview names an assumed encoding and the remedy', async () => {
  const {fileNote} = await previewNames('ES', 'windows-1252', ['Iñigo Peña']);

  expect(fileNote).toMatch(/Windows-1252.*CSV UTF-8/);
});

test.each([
  ['ascii', 'Rosa Vidal'],
  ['utf-8', 'Iñigo Peña'],
  ['utf-16', 'Iñigo Peña'],
])('a file in %s gets no encoding note', async (encoding, name) => {
  expect((await previewNames('ES', encoding, [name])).fileNote).toBeNull();
});
