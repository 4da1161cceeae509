type Facts = [
  number: string,
  name: string,
  theme: string,
  year: number,
  pieces: number,
  retailUsd: number,
  ean: string,
  upc?: string,
]

// Numbers, names, years, piece counts, list prices and barcodes are true.
// prettier-ignore
const FACTS: Facts[] = [
  ['10300', 'Back to the Future Time Machine', 'Icons', 2022, 1872, 199.99, '5702017153186', '673419355681'],
  ['10273', 'Haunted House', 'Icons', 2020, 3231, 299.99, '5702016668001', '673419322171'],
  ['10276', 'Colosseum', 'Icons', 2020, 9036, 549.99, '5702016668032', '673419322201'],
  ['10280', 'Flower Bouquet', 'Icons', 2021, 756, 59.99, '5702016913767', '673419340526'],
  ['10281', 'Bonsai Tree', 'Icons', 2021, 878, 49.99, '5702016914177', '673419340533'],
  ['10294', 'Titanic', 'Icons', 2021, 9090, 679.99, '5702016914320', '673419340335'],
  ['10295', 'Porsche 911', 'Icons', 2021, 1458, 169.99, '5702016914351', '673419340342'],
  ['10297', 'Boutique Hotel', 'Icons', 2022, 3066, 229.99, '5702017151847', '673419355445'],
  ['10305', "Lion Knights' Castle", 'Icons', 2022, 4514, 399.99, '5702017153261', '673419355766'],
  ['10307', 'Eiffel Tower', 'Icons', 2022, 10001, 629.99, '5702017153292', '673419355797'],
  ['10316', 'The Lord of the Rings: Rivendell', 'Icons', 2023, 6167, 499.99, '5702017416892', '673419375306'],
  ['10497', 'Galaxy Explorer', 'Icons', 2022, 1254, 99.99, '5702017189208', '673419361644'],
  ['10255', 'Assembly Square', 'Creator Expert', 2017, 4002, 299.99, '5702015865272', '673419264358'],
  ['10270', 'Bookshop', 'Creator Expert', 2020, 2504, 199.99, '5702016667974', '673419322034'],
  ['31120', 'Medieval Castle', 'Creator', 2021, 1426, 99.99, '5702016914528', '673419341172'],
  ['60337', 'Express Passenger Train', 'City', 2022, 764, 189.99, '5702017162126', '673419359368'],
  ['60393', '4x4 Fire Truck Rescue', 'City', 2023, 97, 9.99, '5702017416588', '673419375252'],
  ['75192', 'Millennium Falcon', 'Star Wars', 2017, 7541, 849.99, '5702015869935', '673419267656'],
  ['75257', 'Millennium Falcon', 'Star Wars', 2019, 1351, 169.99, '5702016370799', '673419304429'],
  ['75301', "Luke Skywalker's X-wing Fighter", 'Star Wars', 2021, 474, 49.99, '5702016913965', '673419340724'],
  ['75313', 'AT-AT', 'Star Wars', 2021, 6785, 849.99, '5702016913866', '673419340618'],
  ['75331', 'The Razor Crest', 'Star Wars', 2022, 6187, 599.99, '5702017155579', '673419357517'],
  ['75355', 'X-wing Starfighter', 'Star Wars', 2023, 1949, 239.99, '5702017421384', '673419376976'],
  ['21309', 'NASA Apollo Saturn V', 'Ideas', 2017, 1969, 119.99, '5702016000078'],
  ['21318', 'Tree House', 'Ideas', 2019, 3036, 249.99, '5702016554205', '673419313827'],
  ['21319', 'Central Perk', 'Ideas', 2019, 1070, 59.99, '5702016603842'],
  ['21322', 'Pirates of Barracuda Bay', 'Ideas', 2020, 2545, 199.99, '5702016819601', '673419333351'],
  ['21325', 'Medieval Blacksmith', 'Ideas', 2021, 2164, 179.99, '5702016911985', '673419338349'],
  ['21330', 'Home Alone', 'Ideas', 2021, 3955, 299.99, '5702017006178', '673419345842'],
  ['21333', 'The Starry Night', 'Ideas', 2022, 2316, 169.99, '5702017189840', '673419361941'],
  ['71043', 'Hogwarts Castle', 'Harry Potter', 2018, 6020, 469.99, '5702016110319', '673419281911'],
  ['75978', 'Diagon Alley', 'Harry Potter', 2020, 5544, 449.99, '5702016668094', '673419322072'],
  ['42083', 'Bugatti Chiron', 'Technic', 2018, 3599, 349.99, '5702016116977', '673419283885'],
  ['42115', 'Lamborghini Sián FKP 37', 'Technic', 2020, 3696, 449.99, '5702016617535', '673419318679'],
  ['42143', 'Ferrari Daytona SP3', 'Technic', 2022, 3778, 449.99, '5702017159041', '673419356916'],
  ['21042', 'Statue of Liberty', 'Architecture', 2018, 1685, 119.99, '5702016111859', '673419283328'],
  ['21058', 'Great Pyramid of Giza', 'Architecture', 2022, 1476, 129.99, '5702017152349', '673419355865'],
  ['76178', 'Daily Bugle', 'Marvel Super Heroes', 2021, 3772, 349.99, '5702016912807', '673419339612'],
  ['76218', 'Sanctum Sanctorum', 'Marvel Super Heroes', 2022, 2708, 249.99, '5702017154619', '673419356541'],
  ['71741', 'NINJAGO City Gardens', 'Ninjago', 2021, 5685, 349.99, '5702016912692', '673419339407'],
]

export interface SampleSet {
  setNumber: string
  name: string
  theme: string
  year: number
  pieces: number
  retailUsd: number
  ean13s: string[]
}

export const sampleSets: SampleSet[] = FACTS.map(
  ([number, name, theme, year, pieces, retailUsd, ean, upc]) => ({
    setNumber: `${number}-1`,
    name,
    theme,
    year,
    pieces,
    retailUsd,
    ean13s: upc ? [ean, `0${upc}`] : [ean],
  }),
)
