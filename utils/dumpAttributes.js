export const DUMP_SIZES = ['handful', 'bag', 'wheelbarrow', 'car'];

export const WASTE_TYPES = [
    'plastic',
    'construction',
    'household',
    'metal',
    'glass',
    'electronics',
    'organic',
    'hazardous',
    'other'
];

export const STATUS_FILTERS = ['all', 'reported', 'cleaned'];
