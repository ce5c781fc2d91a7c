const MESSY_VEHICLE_LINES = [
  '\ufeffFleet list March;;;;;;',
  '',
  'MAKE;Model;Registration;Vehicle type;Odometer;Rego expiry;Colour',
  'Isuzu;FRR 110;ab-12-cd;rigid;84,200 km;5/11/2027;White',
  ';;;;;;',
  'Volvo;FH16;EF 34 GH;Prime Mover;412 380;30-Jun-27;Blue',
  'Vawdrey;Tautliner;YT90KL;trailer;;25/12/2027;',
];
const FIXED_VEHICLES = MESSY_VEHICLE_LINES.join('\r\n');
const INVALID_VEHICLES = FIXED_VEHICLES.replace('25/12/2027', '12/25/2027');

async function openVehicleImport(phone) {
  await phone.openTab('More');
  await phone.tap(/^\W*Admin/);
  await phone.tap(/Import vehicles/);
}

async function chooseFile(phone, buttonName, text, name = 'Fleet list.csv') {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(buttonName),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

module.exports = { chooseFile, FIXED_VEHICLES, INVALID_VEHICLES, openVehicleImport };
