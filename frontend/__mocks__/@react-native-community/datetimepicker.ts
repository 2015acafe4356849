export default 'DateTimePicker'
