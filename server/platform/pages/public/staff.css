@import 'staff-layout.css';
@import 'staff-navigation.css';
@import 'staff-controls.css';
@import 'staff-content.css';
@import 'staff-tables.css';
@import 'staff-settings.css';
