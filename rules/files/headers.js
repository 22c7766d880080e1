// What other systems call each column, the surest name first. A field's own name and its label in
// each language also match. Case, accents, spaces and punctuation don't count.
const names = (text) => text.split(',');

const each = (starts, ends) =>
  names(starts).flatMap((start) => names(ends).map((end) => start + end));

const PICKUP = 'pickup,pu,journey,trip,ride,service,job,start';
const DROPOFF = 'dropoff,do,drop,end';
const CUSTOMER = 'customer,client,billing contact,billing,booker,contact,account';
const PASSENGER = 'passenger,pax,guest,lead passenger,rider';
const PHONE = 'phone,phone number,phone no,mobile,mobile number,cell,tel,telephone';
const EMAIL = 'email,email address,email addresses';
const NUMBER = ',number,no,num,id';

const EMAILS = names(`${EMAIL},mail,correo,correo electronico`);
const PHONES = [
  ...each('cellular,cell,mobile', ',phone,number'),
  ...names(`${PHONE},contact number,telefono,movil,celular`),
  ...each('office,work,business,home,other', 'phone,number'),
];
const NOTES = names('notes,note,comments,comment,remarks,notas,comentarios,observaciones');
const PERSON = {
  firstName: names('first name,first,given name,forename'),
  lastName: names('last name,last,surname,family name,apellido,apellidos'),
  phone: PHONES,
  email: EMAILS,
};

export const KNOWN_HEADERS = {
  rides: {
    pickupDay: [
      ...each(PICKUP, 'date,day,date time,date and time,at'),
      ...names('date,date time,date and time,when,fecha,fecha y hora'),
    ],
    pickupClock: [...each(PICKUP, 'time'), ...names('time,start,hora')],
    endDay: each(DROPOFF, 'date,date time'),
    endClock: [...each(DROPOFF, 'time'), 'end'],
    durationMin: names('duration mins,duration minutes,minutes,minutos'),
    duration: names('estimated duration,est duration,trip duration'),
    hours: names('duration hours,duration hrs,duration h,hours,hrs,horas'),
    pickup: [
      ...each('pickup,pu', 'address,location,'),
      ...names('from,from address,origin,origen,recogida'),
    ],
    stop: names('stop,via,waypoint,extra stop,stop address,parada'),
    dropoff: [
      ...each('dropoff,do,drop', 'address,location,'),
      ...names('to,to address,destination,destino'),
    ],
    flightNumber: [...each('flight', NUMBER), 'numero de vuelo'],
    passengerName: [
      ...each(PASSENGER, 'name'),
      ...names('passenger,lead passenger,guest,rider,pasajero'),
    ],
    passengerFirstName: each(PASSENGER, 'first name'),
    passengerLastName: each(PASSENGER, 'last name'),
    passengerPhone: each(PASSENGER, PHONE),
    passengerCount: names(
      'passengers,pax,pax count,no of passengers,of passengers,number of passengers,party size,guests,people',
    ),
    bags: names('luggage,luggage count,suitcases,baggage,no of bags,equipaje'),
    passengerNotes: [
      ...each('trip,driver,passenger,special', 'notes,instructions,requests'),
      'instructions',
      ...NOTES,
    ],
    officeNotes: each('office,dispatch,dispatcher,internal,private', 'notes'),
    serviceType: names('service,trip type,ride type,booking type,order type,type'),
    vehicleType: names('vehicle,car type,vehicle class,class'),
    signText: names('sign,greeting sign,name sign,meet and greet sign'),
    customerName: [
      ...each(CUSTOMER, 'name,'),
      ...names('booked by,bill to,name,full name,company,company name,nombre'),
    ],
    firstName: [...each(CUSTOMER, 'first name'), ...PERSON.firstName],
    lastName: [...each(CUSTOMER, 'last name'), ...PERSON.lastName],
    customerPhone: [...each(CUSTOMER, PHONE), ...PHONES],
    customerEmail: [...each(CUSTOMER, EMAIL), ...EMAILS],
    reference: each(
      'ref,conf,confirmation,booking ref,booking reference,booking,reservation,res,po,order',
      NUMBER,
    ),
    driverId: names('driver,driver name,chauffeur,driver email,chofer'),
    carId: names('car,car name,plate'),
    price: names('trip total,grand total,total,total price,fare,amount,rate,importe,tarifa'),
    status: each('trip,ride,booking,reservation', 'status'),
  },
  customers: {
    ...PERSON,
    name: [...names('full name,nombre completo,cliente'), ...each(CUSTOMER, 'name,')],
    company: names('company name,organization,organisation,business'),
    notes: NOTES,
    optedOut: names('opt out,unsubscribed,do not contact'),
  },
  drivers: {
    ...PERSON,
    name: names('display name,full name,driver,driver name,chauffeur,nombre completo,conductor'),
  },
};
