@import 'staff-layout.css';
@import 'staff-controls.css';
@import 'staff-content.css';
@import 'staff-tables.css';
