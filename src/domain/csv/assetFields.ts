import type { Asset, PlainDate } from '../entities';

/** An asset with the related values that the export contains. */
export interface ExportedAsset extends Asset {
  project: string;
  building: string;
  room: string | null;
  floor: string | null;
  nextDueDate: PlainDate | null;
  evidenceCount: number;
}

interface FieldDefinition {
  field: keyof ExportedAsset;
  /** The export header, which is the same in every language. */
  header: string;
  /** Other headers that match, in order of preference. Null when the field cannot be imported. */
  synonyms: readonly string[] | null;
}

// prettier-ignore
/** The fixed columns of the export, in order. */
export const EXPORT_FIELDS = [
  { field: 'project', header: 'project', synonyms: null },
  { field: 'building', header: 'building', synonyms: null },
  { field: 'code', header: 'code', synonyms: [
    'asset code', 'asset tag', 'asset id', 'asset number', 'tag', 'tag number', 'equipment number',
    'inventory number', 'barcode', 'id', 'objectcode', 'objectnummer', 'installatiecode',
    'installatienummer', 'inventarisnummer', 'assetnummer'] },
  { field: 'name', header: 'name', synonyms: [
    'asset name', 'item name', 'equipment name', 'title', 'naam', 'benaming', 'installatienaam',
    'description', 'omschrijving', 'beschrijving'] },
  { field: 'type', header: 'type', synonyms: [
    'category', 'asset type', 'equipment type', 'soort', 'categorie', 'objecttype',
    'installatiesoort'] },
  { field: 'brand', header: 'brand', synonyms: [
    'manufacturer', 'make', 'merk', 'fabrikant', 'fabricaat'] },
  { field: 'model', header: 'model', synonyms: [
    'model name', 'model number', 'modelnaam', 'typenummer', 'typeaanduiding', 'model no'] },
  { field: 'serialNumber', header: 'serial_number', synonyms: [
    'serial', 'serial no', 's/n', 'serienummer', 'serienr'] },
  { field: 'room', header: 'room', synonyms: [
    'location', 'location name', 'space', 'room name', 'ruimte', 'locatie', 'ruimtenaam',
    'ruimtenummer', 'room number'] },
  { field: 'installYear', header: 'install_year', synonyms: [
    'year installed', 'installation year', 'installation date', 'bouwjaar', 'installatiejaar',
    'install date', 'installatiedatum'] },
  { field: 'maintenanceIntervalMonths', header: 'maintenance_interval_months', synonyms: [
    'interval', 'maintenance interval', 'service interval', 'interval (months)',
    'onderhoudsinterval', 'interval (maanden)', 'onderhoudsinterval (maanden)'] },
  { field: 'lastMaintenanceDate', header: 'last_maintenance_date', synonyms: [
    'last maintenance', 'last service', 'laatste onderhoud', 'datum laatste onderhoud',
    'last service date'] },
  { field: 'nextDueDate', header: 'next_due_date', synonyms: null },
  { field: 'condition', header: 'condition', synonyms: [
    'condition score', 'conditie', 'conditiescore'] },
  { field: 'status', header: 'status', synonyms: [] },
  { field: 'statusConfirmedAt', header: 'status_confirmed_at', synonyms: null },
  { field: 'evidenceCount', header: 'evidence_count', synonyms: null },
  { field: 'notes', header: 'notes', synonyms: [
    'comments', 'remarks', 'asset notes', 'opmerking', 'opmerkingen', 'notitie', 'toelichting',
    'note', 'notities'] },
] as const satisfies readonly FieldDefinition[];

/** Exported ahead of the extra columns, and only when a room has a floor. */
export const FLOOR_FIELD = {
  field: 'floor',
  header: 'floor',
  synonyms: ['level', 'storey', 'verdieping', 'bouwlaag', 'etage'],
} as const satisfies FieldDefinition;

export const ASSET_FIELDS = [...EXPORT_FIELDS, FLOOR_FIELD] as const;

type ImportFieldDefinition = Exclude<(typeof ASSET_FIELDS)[number], { synonyms: null }>;

export type ImportField = ImportFieldDefinition['field'];

export const IMPORT_FIELDS = ASSET_FIELDS.filter(
  (definition): definition is ImportFieldDefinition => definition.synonyms !== null,
);

export const REQUIRED_FIELDS = ['code', 'name'] as const satisfies readonly ImportField[];

export type RequiredField = (typeof REQUIRED_FIELDS)[number];

/** Marks an extra column whose header is taken by a field, or whose value the field rejected. */
export function addImportedSuffix(header: string): string {
  return `${header} (imported)`;
}
